// A debug build asks Metro for `index` or `index.admin`. Rooted in this folder,
// Metro serves the entries that hand in the stand-ins.

module.exports = {
  ...require('../../packages/mobile/metro.config'),
  projectRoot: __dirname,
};
