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
      /* What the server writes into an ad's page, shown until the app replaces it. */
      .first-paint h1 {
        margin: 0;
        padding: 15px 16px;
        border-bottom: 4px solid #ffd21f;
        background: #10249a;
        color: #fff;
        font: italic 700 22px sans-serif;
      }
      .first-paint img {
        display: block;
        width: calc(100% - 32px);
        max-width: 688px;
        aspect-ratio: 4 / 3;
        margin: 16px auto;
        object-fit: contain;
        background: #040824;
      }
      /* Two rings, so that one of them shows on blue, on yellow and on white. */
      :focus-visible:not(input, textarea, main) {
        outline: 3px solid #ffd21f;
        outline-offset: -3px;
        box-shadow: 0 0 0 2px #0a1247;
      }
      main {
        outline: none;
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
