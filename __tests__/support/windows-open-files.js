// Like Windows, refuses to remove a file that this process has open, or a folder that holds one.
const fs = require('node:fs');

const { rm } = fs.promises;

const openFiles = () =>
  fs.readdirSync('/proc/self/fd').flatMap((descriptor) => {
    const link = `/proc/self/fd/${descriptor}`;
    return fs.existsSync(link) ? [fs.readlinkSync(link)] : [];
  });

fs.promises.rm = async (path, options) => {
  if (!openFiles().some((file) => file === path || file.startsWith(`${path}/`))) return rm(path, options);
  throw Object.assign(new Error(`EBUSY: resource busy or locked, unlink '${path}'`), { code: 'EBUSY' });
};
