import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export type JsonDirectory<Value> = {
  read: (key: string) => Value | undefined;
  write: (key: string, value: Value) => void;
};

/** State of a fake. It lives in files because the emulator runs each function in its own processes. */
export function openJsonDirectory<Value>(directory: string): JsonDirectory<Value> {
  const getFilePath = (key: string): string => path.join(directory, `${encodeURIComponent(key)}.json`);
  return {
    read: (key) =>
      existsSync(getFilePath(key)) ? (JSON.parse(readFileSync(getFilePath(key), 'utf8')) as Value) : undefined,
    write: (key, value) => {
      const temporaryPath = path.join(directory, randomUUID());
      mkdirSync(directory, { recursive: true });
      writeFileSync(temporaryPath, JSON.stringify(value));
      renameSync(temporaryPath, getFilePath(key));
    },
  };
}
