// Like Windows on Arm, has none of libsql's binary packages.
const Module = require('node:module');

const { require: load } = Module.prototype;

Module.prototype.require = function (name) {
  if (!name.startsWith('@libsql/')) return load.call(this, name);
  throw Object.assign(new Error(`Cannot find module '${name}'`), { code: 'MODULE_NOT_FOUND' });
};
