<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Splitstep dev</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <header>
      <h1>Splitstep <span>dev</span></h1>
      <a id="app" href="/" target="_blank">Open the app</a>
    </header>
    <p id="stopped" role="alert" hidden>The dev server has stopped. Run npm run dev.</p>
    <main>
      <div>
        <section>
          <h2>Sign-in codes</h2>
          <ul id="codes"></ul>
          <p class="empty-state">Ask for a code in the app, and it shows here.</p>
        </section>
        <section>
          <h2>Demo logins</h2>
          <ul id="logins"></ul>
          <p>Any other address makes a new player.</p>
        </section>
        <section>
          <h2>Card</h2>
          <label><input id="decline" type="checkbox" /> Decline the next card payment</label>
        </section>
      </div>
      <div>
        <section>
          <h2>Clock</h2>
          <strong id="now"></strong>
          <p id="offset"></p>
          <div class="buttons">
            <button data-minutes="5">+5 min</button>
            <button data-minutes="60">+1 hour</button>
            <button data-minutes="720">+12 hours</button>
            <button data-minutes="1440">+1 day</button>
            <button data-minutes="10080">+1 week</button>
          </div>
          <p>The clock only moves forward. The club command always uses the real time.</p>
        </section>
        <section>
          <h2>Mail and push</h2>
          <ul id="messages"></ul>
          <p class="empty-state">Nothing has been sent yet.</p>
        </section>
      </div>
    </main>
  </body>
</html>
