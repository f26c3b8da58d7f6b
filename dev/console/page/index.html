<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Vanwarden unit console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="console.css" />
    <script type="module" src="console.js"></script>
    <script type="module" src="mail.js"></script>
  </head>
  <body>
    <h1>Unit console</h1>
    <p>Each card is a simulated unit or tracker. Add the spare one in the app with its serial and PIN.</p>
    <section id="mail" aria-label="Mail">
      <h2>Mail</h2>
      <div id="mails"></div>
    </section>
    <main></main>
  </body>
</html>
