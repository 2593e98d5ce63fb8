<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mock desktop</title>
    <link rel="icon" href="/control/icon.svg" />
    <link rel="stylesheet" href="/control/page.css" />
    <script type="module" src="/control/page.js"></script>
  </head>
  <body>
    <header id="summary"></header>
    <p id="error" role="alert" hidden></p>
    <main>
      <div>
        <section>
          <h2>Projector</h2>
          <div id="screen"></div>
          <div class="toolbar">
            <button data-action="clear">Clear screen</button>
            <span id="caption" class="fill secondary"></span>
            <button data-action="step" data-value="-1">Previous</button>
            <button data-action="step" data-value="1" class="primary">Next</button>
          </div>
        </section>
        <section>
          <h2>Library</h2>
          <form id="item-form" class="toolbar">
            <select id="choices" class="fill" aria-label="Library item"></select>
            <button value="showItem">Show</button>
            <button value="addRow">Add to schedule</button>
          </form>
          <form id="verse-form" class="toolbar">
            <input id="reference" class="fill" aria-label="Bible reference" value="John 3:16" />
            <button value="showItem">Show</button>
            <button value="addRow">Add to schedule</button>
          </form>
        </section>
        <section>
          <h2>Latest commands</h2>
          <div id="commands"></div>
        </section>
      </div>
      <div>
        <div id="approvals" aria-live="polite"></div>
        <section>
          <h2>Schedule</h2>
          <div id="schedule"></div>
        </section>
      </div>
      <div>
        <section>
          <h2>Access · Companion API</h2>
          <div id="switches" class="panel">
            <label>Ask for approval <input type="checkbox" name="isApprovalRequired" /></label>
            <label>Require the API key <input type="checkbox" name="isKeyRequired" /></label>
            <label>Block phones <input type="checkbox" name="isBlocked" /></label>
            <label>May control the screen <input type="checkbox" name="canPresent" /></label>
            <label>May project items <input type="checkbox" name="canGoLive" /></label>
            <label>May add rows <input type="checkbox" name="canAddToSchedule" /></label>
            <label>May remove rows <input type="checkbox" name="canRemoveFromSchedule" /></label>
          </div>
        </section>
        <section>
          <h2>Faults</h2>
          <div id="faults" class="chips"></div>
        </section>
        <section>
          <h2>One-time faults</h2>
          <div class="chips">
            <button data-action="bumpRevision">Bump the revision</button>
            <button data-action="dropSockets">Drop sockets</button>
            <button data-action="silenceSockets">Silence sockets</button>
          </div>
        </section>
      </div>
    </main>
  </body>
</html>
