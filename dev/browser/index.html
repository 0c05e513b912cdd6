<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Intray</title>
    <link rel="icon" href="data:," />
    <style>
      @import './page.css';
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="/main.ts"></script>
  </body>
</html>
