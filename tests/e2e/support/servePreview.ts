import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import { runExpoExport } from '../../../dev/runExpoExport';

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
};

const port = Number(process.argv[2]);
const projectDirectory = path.resolve(__dirname, '../../../dev');
// One directory per port lets two runs share a checkout.
const outputDirectory = path.join(projectDirectory, 'dist', `preview-${port}`);

runExpoExport(projectDirectory, ['--platform', 'web', '--output-dir', outputDirectory]);

createServer((request, response) => {
  const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
  const filePath = path.join(outputDirectory, pathname === '/' ? 'index.html' : pathname);
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  readFile(filePath).then(
    (content) => response.writeHead(200, { 'Content-Type': contentType }).end(content),
    () => response.writeHead(404).end(),
  );
}).listen(port, '127.0.0.1');
