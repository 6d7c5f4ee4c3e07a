const { createHash, randomBytes, randomUUID } = require('node:crypto');

module.exports = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  getRandomBytesAsync: async (count) => new Uint8Array(randomBytes(count)),
  randomUUID,
};
