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
      select { appearance: none; cursor: pointer; padding-right: 36px !important; background-repeat: no-repeat; background-position: right 14px center; background-image: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='12' height='8'%3E%3Cpath d='M1 1.5l5 5 5-5' fill='none' stroke='%237B8CA2' stroke-width='2' stroke-linecap='round'/%3E%3C/svg%3E"); }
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
