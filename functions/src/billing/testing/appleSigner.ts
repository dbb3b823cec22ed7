import { generateKeyPairSync } from 'node:crypto';
import jsonwebtoken from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';

/** Extensions by which Apple marks its intermediate and its receipt-signing certificate. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

function issueCertificate(name, issuer = undefined, markerOid = undefined) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: [
      { extname: 'basicConstraints', cA: markerOid !== LEAF_OID },
      ...(markerOid ? [{ extname: markerOid, extn: '0500' }] : []),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, der: Buffer.from(certificate.tohex(), 'hex') };
}

/** Creates a certificate chain shaped like Apple's, and signs payloads with it as the App Store does. */
export function createAppleSigner() {
  const root = issueCertificate('Root');
  const intermediate = issueCertificate('Intermediate', root, INTERMEDIATE_OID);
  const leaf = issueCertificate('Leaf', intermediate, LEAF_OID);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootCertificate: root.der,
    privateKey: leaf.privateKey,
    signPayload: (payload) => jsonwebtoken.sign(payload, leaf.privateKey, { algorithm: 'ES256', header: { x5c } }),
  };
}
