<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>Emberbeat</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="phone">
      Loading Emberbeat. The first start compiles its libraries.
    </main>
    <aside id="tools" aria-label="Preview tools"></aside>
    <script type="module" src="./index.js"></script>
  </body>
</html>
