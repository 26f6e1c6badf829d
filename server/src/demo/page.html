<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Workforce Attendance demo</title>
    <link rel="icon" href="/app/favicon.ico" />
    <style>
      body {
        margin: 0;
        background: #e2e8f0;
        color: #0f172a;
        font:
          15px/1.45 Inter,
          system-ui,
          sans-serif;
      }
      main {
        display: flex;
        flex-wrap: wrap;
        gap: 40px;
        justify-content: center;
        align-items: center;
        min-height: 100vh;
        padding: 16px;
        box-sizing: border-box;
      }
      iframe {
        width: min(390px, 100vw - 52px);
        height: clamp(600px, 100vh - 52px, 844px);
        border: 10px solid #0f172a;
        border-radius: 42px;
        background: #0a1c63;
      }
      aside {
        width: 380px;
        max-width: 100%;
        display: grid;
        gap: 12px;
      }
      h1 {
        margin: 0;
        color: #0a1c63;
        font-size: 26px;
      }
      h2,
      legend {
        margin: 0 0 6px;
        padding: 0;
        font-size: 15px;
        font-weight: 700;
      }
      p {
        margin: 0;
        color: #334155;
      }
      section {
        padding: 14px;
        border-radius: 16px;
        background: #fff;
      }
      fieldset {
        margin: 0;
        padding: 0;
        border: 0;
      }
      label {
        display: flex;
        gap: 10px;
        align-items: center;
        min-height: 32px;
        cursor: pointer;
      }
      input {
        width: 18px;
        height: 18px;
        margin: 0;
        accent-color: #1d4ed8;
      }
      select {
        padding: 4px;
        font: inherit;
      }
      th {
        padding: 3px 12px 3px 0;
        text-align: start;
      }
      code {
        padding: 2px 6px;
        border-radius: 6px;
        background: #eff6ff;
        color: #0a1c63;
        user-select: all;
      }
      a {
        color: #1d4ed8;
      }
    </style>
  </head>
  <body>
    <main>
      <iframe
        title="The phone app"
        src="/app/"
        data-location="{at-site}"
        data-airplane="off"
        data-camera="{drawn-face}"
      ></iframe>
      <aside>
        <h1>Workforce Attendance</h1>
        <p>Sign in, turn on airplane mode and clock in. Then turn it off and watch the punch sync.</p>
        <section>
          <h2>Sample accounts</h2>
          <table>
            <tbody>
              <!-- accounts -->
            </tbody>
          </table>
          <p>The password for all is <code>{password}</code></p>
        </section>
        <section>
          <form autocomplete="off">
            <fieldset>
              <legend>The phone’s location</legend>
              <label><input type="radio" name="location" value="{at-site}" checked /> At the site</label>
              <label><input type="radio" name="location" value="{far-away}" /> 2 km away</label>
              <label><input type="radio" name="location" value="" /> This browser’s own</label>
            </fieldset>
            <label
              ><input type="checkbox" name="airplane" role="switch" /> <strong>Airplane mode</strong></label
            >
            <label
              ><input type="checkbox" name="selfies" role="switch" />
              <strong>Require a selfie to clock in</strong></label
            >
            <label
              >The camera
              <select name="camera">
                <option value="{drawn-face}">sees a drawn face</option>
                <option value="">asks for a file</option>
                <option value="denied">is not allowed</option>
              </select>
            </label>
            <p role="alert"></p>
          </form>
        </section>
        <p>
          This is a browser preview of the phone app, with stand-ins for the camera, the device unlock and
          secure storage. <a href="/app/">Open it alone</a> to use this browser’s real location and network.
          The <a href="/portal/">admin portal</a> is on this server too.
        </p>
      </aside>
    </main>
    <script>
      const phone = document.querySelector('iframe');
      const switches = document.querySelector('form');
      switches.addEventListener('change', () => {
        phone.dataset.location = switches.elements.location.value;
        phone.dataset.airplane = switches.elements.airplane.checked ? 'on' : 'off';
        phone.dataset.camera = switches.elements.camera.value;
      });

      async function send(method, path, body, headers) {
        const reply = await fetch(path, {
          method,
          body: JSON.stringify(body),
          headers: { ...(body && { 'content-type': 'application/json' }), ...headers },
        });
        const answer = await reply.json();
        if (!reply.ok) throw new Error(answer.error.message);
        return answer;
      }

      async function asAdmin(method, path, body) {
        const { accessToken } = await send('POST', '/auth/login', {
          username: 'admin',
          password: '{password}',
        });
        return send(method, path, body, { authorization: `Bearer ${accessToken}` });
      }

      // This switch is the organisation's real setting, so it is read from the server and saved there.
      const { selfies } = switches.elements;
      const problem = switches.querySelector('[role=alert]');
      selfies.disabled = true;
      asAdmin('GET', '/config').then(
        ({ org }) => Object.assign(selfies, { checked: org.selfieRequired, disabled: false }),
        (error) => (problem.textContent = `The selfie setting could not be read: ${error.message}`),
      );
      selfies.addEventListener('change', async () => {
        try {
          await asAdmin('PUT', '/admin/org', { selfieRequired: selfies.checked });
          problem.textContent = '';
          // The app takes this for being opened again, and reads the setting at once.
          phone.contentDocument.dispatchEvent(new Event('visibilitychange'));
        } catch (error) {
          selfies.checked = !selfies.checked;
          problem.textContent = `The selfie setting was not saved: ${error.message}`;
        }
      });
    </script>
  </body>
</html>
