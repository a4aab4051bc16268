<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Homestow preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./control-panel.css" />
  </head>
  <body>
    <iframe id="phone" title="Phone" src="./phone.html"></iframe>
    <aside>
      <h1>Homestow preview</h1>
      <p>The phone app in a browser, with stand-ins for the phone's hardware.</p>
      <fieldset>
        <legend>Photo library</legend>
        <button id="add-demo-photos" type="button">Take 3 demo photos</button>
        <label>Add your own files <input id="add-files" type="file" multiple /></label>
        <output id="library-status"></output>
      </fieldset>
      <fieldset id="network">
        <legend>Phone's network</legend>
        <label><input type="radio" name="network" value="wifi" checked /> Wi-Fi</label>
        <label><input type="radio" name="network" value="cellular" /> Cellular</label>
        <label><input type="radio" name="network" value="none" /> Offline</label>
      </fieldset>
      <fieldset>
        <legend>Drive</legend>
        <label><input id="unplug" type="checkbox" /> Unplugged</label>
      </fieldset>
    </aside>
    <script type="module" src="./control-panel.ts"></script>
  </body>
</html>
