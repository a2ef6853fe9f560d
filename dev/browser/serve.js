const { createServer } = require("node:http");
const sirv = require("sirv");

/** Serves a web build on loopback. Every address gets index.html, as the app's links need. */
const serve = (folder = "dist", port = 0) =>
  new Promise((resolve) => {
    const server = createServer(sirv(folder, { single: true })).listen(port, "127.0.0.1", () =>
      resolve({ url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() }),
    );
  });

if (require.main === module) serve("dist", Number(process.env.PORT ?? 4173)).then(({ url }) => console.log(url));

module.exports = { serve };
