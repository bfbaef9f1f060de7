import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { generate } from "selfsigned";

export interface Certificate {
  cert: string;
  key: string;
  certFile: string;
  keyFile: string;
}

/** A new self-signed certificate for one IP address, also written into `folder`. */
export async function makeCertificate(folder: string, ip = "127.0.0.1"): Promise<Certificate> {
  const { cert, private: key } = await generate([{ name: "commonName", value: ip }], {
    keyType: "ec",
    algorithm: "sha256",
    extensions: [{ name: "subjectAltName", altNames: [{ type: 7, ip }] }],
  });
  const [certFile, keyFile] = [join(folder, `${ip}.crt`), join(folder, `${ip}.key`)];
  await Promise.all([writeFile(certFile, cert), writeFile(keyFile, key)]);
  return { cert, key, certFile, keyFile };
}
