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
      @font-face {
        font-family: first-paint-sign;
        font-display: swap;
        src: url('@fontsource/barlow-condensed/files/barlow-condensed-latin-700-italic.woff2');
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        --sign: #10249a;
        --text: #0a1247;
        --columns: 2;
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
        content: '';
        height: 54px;
        border-bottom: 4px solid #ffd21f;
        background: var(--sign);
      }
      /* What the server writes for Browse and for an ad, laid out as the app will lay it out. */
      #first-paint {
        position: fixed;
        inset: 0;
        background: inherit;
        color: var(--text);
        font:
          14px/19px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        header {
          padding: 11px 16px;
          border-bottom: 4px solid #ffd21f;
          background: var(--sign);
          color: #fff;
        }
        .tall::after {
          content: '';
          display: block;
          height: 47px;
          margin: 13px 0 1px;
          border-radius: 4px;
          background: #ffffff22;
        }
        h1,
        h2,
        article strong {
          margin: 0;
          font:
            28px/32px first-paint-sign,
            sans-serif;
          letter-spacing: 0.3px;
          text-transform: uppercase;
        }
        img {
          display: block;
          width: 100%;
          border-radius: 4px;
        }
        article {
          max-width: 688px;
          margin: auto;
          padding: 16px;
        }
        article img {
          aspect-ratio: 4 / 3;
          margin-bottom: 16px;
          object-fit: contain;
          background: #040824;
        }
        .shelves {
          display: grid;
          grid-template-columns: repeat(var(--columns), minmax(0, 1fr));
          gap: 20px 16px;
          padding: 76px 16px 0;
        }
        .shelves > small {
          grid-column: 1 / -1;
          height: 68px;
          margin-top: -64px;
        }
        a {
          position: relative;
          display: grid;
          align-content: start;
          padding-bottom: 53px;
          color: inherit;
          text-decoration: none;
        }
        a div {
          aspect-ratio: 3 / 4;
          margin-bottom: 20px;
          border-radius: 4px;
          background: #8e9fe855;
        }
        a::before {
          content: '';
          position: absolute;
          inset: 0 -16px auto;
          z-index: -1;
          padding-top: calc(100% * 4 / 3 + 3px);
          border-bottom: 9px solid var(--sign);
        }
        a img {
          aspect-ratio: inherit;
          object-fit: cover;
        }
        small {
          font-size: 12px;
          line-height: 16px;
        }
      }
      @media (min-width: 600px) {
        body {
          --columns: 4;
        }
      }
      /* A wide window is laid out quite differently. */
      @media (min-width: 1000px) {
        #first-paint {
          display: none;
        }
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
          --sign: #0f1c6b;
          --text: #f3f5ff;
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
