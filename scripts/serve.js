// Serves the web export in dist/ on this machine, with index.html for every screen's address.
const http = require('node:http');
const path = require('node:path');

const sirv = require('sirv');

const port = Number(process.env.PORT ?? 4173);
const serve = sirv(process.env.DIST ?? path.join(__dirname, '../dist'), {
  single: true,
  dev: true,
});

const server = http.createServer(serve);
server.listen(port, '127.0.0.1', () => console.log(`http://127.0.0.1:${server.address().port}`));
