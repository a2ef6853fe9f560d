const { keyNames } = require("../keyNames");
const { tap } = require("./drive");

async function pressKeys(page, keys) {
  for (const name of keyNames(keys)) await tap(page, name);
}

module.exports = { pressKeys };
