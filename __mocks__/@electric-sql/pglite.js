// The real PGlite. It loads its own files with import(), which works only outside Jest's module system.
module.exports = process.getBuiltinModule('node:module').createRequire(module.filename)('@electric-sql/pglite');
