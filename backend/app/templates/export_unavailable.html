{% extends "base.html" %}
{% block title %}This link no longer works{% endblock %}
{% block content %}
<article class="card">
  <p>A download link works for 7 days, or until you ask for a new export. If you copied this one, part of it may be missing.</p>
  <p>To get a working link, open Anara on your phone, go to <strong>Settings</strong> and choose <strong>Export my data</strong>.</p>
  <p><a href="/help">Get help</a></p>
</article>
{% endblock %}
