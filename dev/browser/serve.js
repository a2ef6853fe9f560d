const { createServer } = require("node:http");
const sirv = require("sirv");

/** Serves a folder on loopback, as a plain static host would. `options` are sirv's. */
const serve = (folder = "dist", { port = 0, ...options } = {}) =>
  new Promise((resolve) => {
    const server = createServer(sirv(folder, options));
    function close() {
      server.close();
      server.closeAllConnections();
    }
    server.listen(port, "127.0.0.1", () =>
      resolve({ url: `http://127.0.0.1:${server.address().port}`, folder, server, close }),
    );
  });

if (require.main === module) {
  serve("dist", { port: Number(process.env.PORT ?? 4173) }).then(({ url }) => console.log(url));
}

module.exports = { serve };
