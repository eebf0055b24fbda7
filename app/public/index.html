<!DOCTYPE html>
<html lang="zh-Hans">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>英语分级阅读 English Graded Reading</title>
    <style>
      html, body, #root { height: 100%; margin: 0; }
      body { overflow: hidden; overscroll-behavior: none; background: #F3F4F7; }
      #root { display: flex; }
      input[type=range] { appearance: none; background: none; cursor: pointer; }
      input[type=range]::-webkit-slider-runnable-track { height: 8px; border-radius: 4px; background: var(--track); }
      input[type=range]::-moz-range-track { height: 8px; border-radius: 4px; background: var(--track); }
      input[type=range]::-webkit-slider-thumb { appearance: none; width: 22px; height: 22px; margin-top: -7px; border-radius: 50%; background: currentColor; }
      input[type=range]::-moz-range-thumb { width: 22px; height: 22px; border: 0; border-radius: 50%; background: currentColor; }
      @media (prefers-color-scheme: dark) { html { color-scheme: dark; } body { background: #101B2A; } }
    </style>
  </head>
  <body>
    <noscript>请开启 JavaScript。Please turn on JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
