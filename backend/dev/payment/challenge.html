<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sample Bank</title>
    <style>
      body { margin: 0; background: #fff; color: #14233c; font: 16px/1.4 system-ui, sans-serif; }
      header { padding: 16px 24px; background: #14233c; color: #fff; font-weight: 600; }
      main { padding: 8px 24px; }
      button { width: 100%; height: 48px; margin-top: 12px; border: 2px solid #14233c;
        border-radius: 8px; background: #fff; color: inherit; font: inherit; }
      button:first-of-type { background: #14233c; color: #fff; }
    </style>
  </head>
  <body>
    <header>Sample Bank · 3-D Secure</header>
    <main>
      {% if return_url %}
      <p>Returning to the app…</p>
      <script>
        // The browser preview shows this page in a frame and cannot observe the redirect.
        parent.postMessage({{ return_url | tojson }}, '*');
        location = {{ return_url | tojson }};
      </script>
      {% else %}
      <h1>Confirm this payment</h1>
      <p>{{ amount }} with the card ending {{ last4 }}. No money moves: this is a test page.</p>
      <form method="post">
        <button name="decision" value="approve">Approve</button>
        <button name="decision" value="reject">Reject</button>
      </form>
      {% endif %}
    </main>
  </body>
</html>
