// Bundles map-page/ with its font and base tiles into the one file that the WebView loads. Usage: npm run build:map-page
import {createHash} from 'node:crypto';
import {writeFileSync} from 'node:fs';

import {buildSync} from 'esbuild';

const OUTPUT_PATH = 'assets/map/page.html';

const bundleEntryPoint = (entryPoint: string): string =>
  buildSync({
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome90', 'safari16'],
    loader: {'.zip': 'binary', '.ttf': 'dataurl', '.png': 'empty'},
  })
    .outputFiles.map(file => file.text)
    .join('');

const script = bundleEntryPoint('map-page/main.ts');

// The page may run only its own script, and request only images.
const contentSecurityPolicy = [
  "default-src 'none'",
  `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  "style-src 'unsafe-inline'",
  'font-src data:',
  'img-src data: http: https:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

writeFileSync(
  OUTPUT_PATH,
  `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover">
<title>Map</title>
<style>${bundleEntryPoint('map-page/page.css')}</style>
</head>
<body><div id="map"></div><script>${script}</script></body>
</html>
`,
);
