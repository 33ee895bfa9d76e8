<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title data-text="title"></title>
    <link rel="stylesheet" href="popup.css" />
    <script type="module" src="popup.js"></script>
  </head>
  <body>
    <main>
      <h1 data-text="title"></h1>
      <p id="status" role="status" data-text="reading"></p>
      <div id="found" hidden>
        <section class="product">
          <img id="photo" alt="" referrerpolicy="no-referrer" hidden />
          <div>
            <h2 id="name"></h2>
            <p id="price"></p>
          </div>
        </section>
        <div id="ways">
          <form id="web" novalidate>
            <label for="address" data-text="address"></label>
            <input id="address" type="url" aria-describedby="error" />
            <p id="error" role="alert"></p>
            <button class="button" data-text="openWeb"></button>
          </form>
          <details id="phone">
            <summary class="button" data-text="toPhone"></summary>
            <canvas id="code" role="img" aria-labelledby="scan"></canvas>
            <p id="scan" data-text="scan"></p>
          </details>
          <a id="app" class="button" data-text="openApp"></a>
        </div>
      </div>
    </main>
  </body>
</html>
