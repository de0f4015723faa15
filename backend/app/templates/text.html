{% extends "base.html" %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<article class="card">
  {% for paragraph in text.split("\n\n") | map("trim") | select %}
    {% if paragraph.startswith("# ") and "\n" not in paragraph %}
      <h2>{{ paragraph[2:] }}</h2>
    {% else %}
      <p class="preformatted">{{ paragraph }}</p>
    {% endif %}
  {% endfor %}
</article>
{% include "navigation.html" %}
{% endblock %}
