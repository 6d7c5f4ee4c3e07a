// What the stand-ins share. It is global so that it outlives a reset of the module registry.
module.exports = globalThis[Symbol.for('testing.phone')] ??= {};
