<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ self.title() }} · Anara</title>
    <style>
      @font-face { font-family: Figtree; font-weight: 400; src: url("{{ read_font_data_url('figtree-400.woff2') }}"); }
      @font-face { font-family: Figtree; font-weight: 600; src: url("{{ read_font_data_url('figtree-600.woff2') }}"); }
      @font-face { font-family: Fraunces; font-weight: 600; src: url("{{ read_font_data_url('fraunces-600.woff2') }}"); }
      :root {
        color-scheme: light dark;
        --background: #fcf2f0; --surface: #fff; --text: #42161f; --muted: #775259;
        --border: #f0ddda; --input-border: #a8868b; --primary: #a52a49; --on-primary: #fff;
        --danger: #ae2318; --danger-soft: #fde3df; --success: #1d6649; --success-soft: #dff1e7;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #1b1013; --surface: #2a1a1e; --text: #fbedec; --muted: #cdaeb2;
          --border: #3f292e; --input-border: #8f6d73; --primary: #f59bac; --on-primary: #3a0d19;
          --danger: #ffa79c; --danger-soft: #4a1f1a; --success: #8ad6b3; --success-soft: #1b382c;
        }
      }
      * { box-sizing: border-box; }
      body { margin: 0; background: var(--background); color: var(--text); font: 16px/1.45 Figtree, system-ui, sans-serif; overflow-wrap: anywhere; }
      header { background: var(--surface); border-radius: 0 0 28px 28px; }
      header > div, main { max-width: 680px; margin: auto; padding: 16px; }
      header > div { display: flex; align-items: center; gap: 12px; }
      header svg { flex: none; }
      h1, h2 { font-family: Fraunces, ui-serif, Georgia, serif; font-weight: 600; }
      h1 { margin: 0; font-size: 26px; line-height: 32px; }
      h2 { margin: 24px 0 12px; font-size: 20px; }
      a { color: var(--primary); }
      .muted { margin: 0; color: var(--muted); font-size: 14px; }
      .card { margin-bottom: 12px; padding: 16px; border-radius: 20px; background: var(--surface); }
      .card > :first-child { margin-top: 0; }
      .card > :last-child { margin-bottom: 0; }
      .notice { margin: 0 0 12px; padding: 12px 16px; border-radius: 14px; background: var(--danger-soft); color: var(--danger); }
      .notice.success { background: var(--success-soft); color: var(--success); }
      article h2 + p { margin-top: -4px; }
      .preformatted { white-space: pre-line; }
      details + details { border-top: 1px solid var(--border); }
      .card.questions { padding-block: 4px; }
      summary { display: flex; align-items: center; justify-content: space-between; gap: 16px; padding: 14px 4px 14px 0; font-weight: 600; cursor: pointer; }
      summary::-webkit-details-marker { display: none; }
      summary::after { content: ""; flex: none; width: 7px; height: 7px; border: solid var(--muted); border-width: 0 2px 2px 0; transform: translateY(-2px) rotate(45deg); }
      details[open] summary::after { transform: translateY(2px) rotate(-135deg); }
      nav { display: flex; flex-wrap: wrap; justify-content: center; }
      nav a { padding: 12px; font-size: 14px; font-weight: 600; text-decoration: none; }
      :focus-visible { outline: 2px solid var(--primary); }
      a:active, button:active, summary:active { opacity: 0.7; }
      textarea { resize: vertical; }
      details p { margin: 0 0 12px; color: var(--muted); }
      label { display: block; margin: 16px 0 8px; font-size: 14px; font-weight: 600; }
      input, textarea { width: 100%; padding: 14px; border: 1px solid var(--input-border); border-radius: 14px; background: var(--surface); color: inherit; font: inherit; }
      button { width: 100%; min-height: 52px; margin-top: 16px; border: 0; border-radius: 26px; background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 600; }
    </style>
  </head>
  <body>
    <header>
      <div>
        {% include "logo.svg" %}
        <div>
          <h1>{% block title %}{% endblock %}</h1>
          <p class="muted">{{ clinic.name }}</p>
        </div>
      </div>
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
