{% extends "base.html" %}
{% block title %}Help{% endblock %}
{% block content %}
<p class="notice">
  <strong>Anara is not for emergencies.</strong> If you need urgent help, call your local emergency
  number or go to the nearest hospital.
</p>

<h2>Common questions</h2>
<div class="card questions">
  <details>
    <summary>My sign-in code has not arrived</summary>
    <p>Check your junk folder and the spelling of your address, then ask for a new code. Only the newest code works, for 10 minutes.</p>
  </details>
  <details>
    <summary>The app says “too many attempts”</summary>
    <p>Each code allows five tries. Ask for a new one. If you have asked for several, wait 15 minutes first.</p>
  </details>
  <details>
    <summary>I can no longer open my email account</summary>
    <p>Call the clinic on <a href="tel:{{ clinic.phone | replace(' ', '') }}">{{ clinic.phone }}</a>. We will check who you are and change your address.</p>
  </details>
  <details>
    <summary>Who can see my records?</summary>
    <p>You, your doctor and your care coordinator. Access history, in Settings, shows each time that someone opened them.</p>
  </details>
  <details>
    <summary>When will my care team reply?</summary>
    <p>Usually {{ clinic.reply_time }}. Out of hours, call <a href="tel:{{ clinic.out_of_hours_phone | replace(' ', '') }}">{{ clinic.out_of_hours_phone }}</a>.</p>
  </details>
  <details>
    <summary>How do I change an appointment?</summary>
    <p>Open it in Appointments, up to 24 hours before it starts. After that, message your coordinator.</p>
  </details>
  <details>
    <summary>How do I get a copy of my data, or delete it?</summary>
    <p>Open Settings from your initials on Home, then choose Export my data or Delete my account.</p>
  </details>
</div>

<h2 id="contact">Ask us something else</h2>
<form class="card" method="post" action="help#contact">
  {% if outcome == "sent" %}
    <p class="notice success" role="status">Your message has been sent. We usually reply {{ clinic.reply_time }}.</p>
  {% elif outcome %}
    <p class="notice" role="alert">
      {% if outcome == "invalid_email" %}Check your email address. It should look like name@example.com.
      {% elif outcome == "invalid_message" %}Write a message of up to {{ "{:,}".format(max_length) }} characters.
      {% elif outcome == "rate_limited" %}You have sent several messages already. Try again in an hour, or call {{ clinic.phone }}.
      {% else %}We could not send your message. Try again, or call {{ clinic.phone }}.
      {% endif %}
    </p>
  {% endif %}
  <p class="muted">This form goes to the clinic by email, so please leave out medical details.</p>
  <label for="email">Your email address</label>
  <input id="email" name="email" type="email" autocomplete="email" required value="{{ email }}" />
  <label for="message">How can we help?</label>
  <textarea id="message" name="message" rows="5" maxlength="{{ max_length }}" required>{{ message }}</textarea>
  <button>Send message</button>
</form>
{% include "navigation.html" %}
{% endblock %}
