import { z } from 'zod';
import type { AppleSettings } from './billing/appleVerifier';
import { ConfigurationError } from './ConfigurationError';
import type { S3Settings } from './media/s3MediaStore';
import type { ModelSettings } from './model/chatCompletionsModel';

type Variables = Record<string, string | undefined>;

export type Settings = { model: ModelSettings; s3: S3Settings; apple: AppleSettings; androidPackageName: string };

const textSchema = z.string().trim().min(1);
const urlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const certificateListSchema = textSchema
  .transform((list) => list.split(/\s*,\s*/))
  .pipe(z.array(z.base64().transform((certificate) => Buffer.from(certificate, 'base64'))));

const modelVariablesSchema = z.object({
  MODEL_BASE_URL: urlSchema,
  MODEL_NAME: textSchema,
  MODEL_API_KEY: z.string().trim().optional(),
});

const variablesSchema = modelVariablesSchema.extend({
  MODEL_API_KEY: textSchema,
  S3_ENDPOINT: urlSchema,
  S3_REGION: textSchema,
  S3_BUCKET: textSchema,
  S3_ACCESS_KEY_ID: textSchema,
  S3_SECRET_ACCESS_KEY: textSchema,
  APPLE_BUNDLE_ID: textSchema,
  APPLE_APP_ID: z.coerce.number().int().positive(),
  APPLE_ISSUER_ID: textSchema,
  APPLE_KEY_ID: textSchema,
  APPLE_PRIVATE_KEY: textSchema,
  APPLE_ROOT_CERTIFICATES: certificateListSchema,
  ANDROID_PACKAGE_NAME: textSchema,
});

export const SECRET_NAMES = ['MODEL_API_KEY', 'S3_SECRET_ACCESS_KEY', 'APPLE_PRIVATE_KEY'];
export const PLAIN_VARIABLE_NAMES = Object.keys(variablesSchema.shape).filter((name) => !SECRET_NAMES.includes(name));

function parseVariables<Values>(schema: z.ZodType<Values>, variables: Variables): Values {
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const names = new Set(result.error.issues.map(({ path }) => String(path[0])));
  const faults = [...names].map((name) => `${name} is ${variables[name]?.trim() ? 'malformed' : 'not set'}`);
  throw new ConfigurationError(`${faults.join('; ')}. See docs/deployment.md.`);
}

/** `MODEL_API_KEY` is optional here, for a local model server. */
export function readModelSettings(variables: Variables): ModelSettings {
  const values = parseVariables(modelVariablesSchema, variables);
  return { baseUrl: values.MODEL_BASE_URL, modelName: values.MODEL_NAME, apiKey: values.MODEL_API_KEY };
}

/** Throws a `ConfigurationError` that names every missing or malformed variable. */
export function readSettings(variables: Variables): Settings {
  const values = parseVariables(variablesSchema, variables);
  return {
    model: readModelSettings(variables),
    s3: {
      endpoint: values.S3_ENDPOINT,
      region: values.S3_REGION,
      bucket: values.S3_BUCKET,
      accessKeyId: values.S3_ACCESS_KEY_ID,
      secretAccessKey: values.S3_SECRET_ACCESS_KEY,
    },
    apple: {
      bundleId: values.APPLE_BUNDLE_ID,
      appId: values.APPLE_APP_ID,
      issuerId: values.APPLE_ISSUER_ID,
      keyId: values.APPLE_KEY_ID,
      privateKey: values.APPLE_PRIVATE_KEY,
      rootCertificates: values.APPLE_ROOT_CERTIFICATES,
    },
    androidPackageName: values.ANDROID_PACKAGE_NAME,
  };
}
