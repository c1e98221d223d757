<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Swapshelf</title>
    <meta name="description" content="Sell, buy and swap used console games near you." />
    <meta name="theme-color" content="#10249A" />
    <meta name="color-scheme" content="light dark" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #eef1fa;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      /* The sign is up before the script arrives. */
      #root:empty::before {
        content: 'SWAPSHELF';
        height: 98px;
        padding: 15px 16px 0;
        border-bottom: 4px solid #ffd21f;
        background: #10249a;
        color: #fff;
        font: italic 700 22px sans-serif;
      }
      /* Two rings, so that one of them shows on blue, on yellow and on white. */
      :focus-visible:not(input, textarea) {
        outline: 3px solid #ffd21f;
        outline-offset: -3px;
        box-shadow: 0 0 0 2px #0a1247;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #070c2b;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Swapshelf needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
