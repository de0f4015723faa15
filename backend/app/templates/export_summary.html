{% extends "base.html" %}
{% block title %}Record summary{% endblock %}
{% block content %}
{% set labels = {
  "IVF": "IVF (in vitro fertilisation)",
  "ICSI": "ICSI (intracytoplasmic sperm injection)",
  "IUI": "IUI (intrauterine insemination)",
  "FET": "FET (frozen embryo transfer)",
  "AMH": "AMH (anti-Müllerian hormone)",
  "FSH": "FSH (follicle-stimulating hormone)",
  "AFC": "AFC (antral follicle count)",
  "no_show": "Not attended",
  "lab": "Lab result",
} %}
{% set places = {"Europe/London": "UK", "Asia/Kolkata": "India", "Asia/Calcutta": "India"} %}
{% macro format_place(time_zone) %}{{ places.get(time_zone) or time_zone.split("/") | last | replace("_", " ") }}{% endmacro %}
{% macro format_label(value) %}{{ labels.get(value) or value | replace("_", " ") | capitalize }}{% endmacro %}
{% macro render_row(label) %}<tr><th scope="row">{{ label }}</th><td>{{ caller() }}</td></tr>{% endmacro %}
{% macro render_empty_row() %}<tr><td class="muted">None recorded.</td></tr>{% endmacro %}
<style>
  h3 { margin: 16px 0 8px; font-size: 16px; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 8px 0; text-align: left; vertical-align: top; }
  th { width: 42%; padding-right: 16px; color: var(--muted); font-size: 14px; font-weight: 400; }
  tr { break-inside: avoid; }
  tr + tr { border-top: 1px solid var(--border); }
  .card { padding-block: 8px; }
  .unbroken { white-space: nowrap; }
  @media screen and (max-width: 480px) {
    th, td { display: block; width: auto; }
    th { padding: 8px 0 0; }
    th + td { padding-top: 2px; }
  }
  @media print { body { background: none; } .card { padding: 0; } h2, h3 { break-after: avoid; } }
</style>

<p class="muted">
  Exported on {{ format_instant(created_at) }}. All times are {{ format_place(patient.time_zone) }} time.
  This is the copy held in the Anara patient portal. For the full medical record, call the clinic on <span class="unbroken">{{ clinic.phone }}</span> or write to {{ clinic.address }}.
</p>

<h2>{{ patient.full_name }}</h2>
<div class="card"><table>
  {% call render_row("Date of birth") %}{{ format_date(patient.date_of_birth) }}{% endcall %}
  {% call render_row("Country") %}{{ format_country(patient.country) }}{% endcall %}
  {% if patient.doctor %}{% call render_row("Doctor") %}{{ patient.doctor.full_name }}{% endcall %}{% endif %}
  {% if patient.coordinator %}{% call render_row("Care coordinator") %}{{ patient.coordinator.full_name }}{% endcall %}{% endif %}
</table></div>

<h2>Hormone results</h2>
{% for marker, results in data["hormone-results"] | rejectattr("removedAt") | groupby("marker") %}
<h3>{{ format_label(marker) }}</h3>
<div class="card"><table>
  {% for result in results %}
    {% call render_row(format_date(result.takenOn)) %}
      <strong>{{ result.text }}{% if result.unit != "count" %} {{ result.unit }}{% endif %}</strong>
      {% for value in result.displayValues if marker == "AMH" and value.unit != result.unit %}<span class="unbroken">({{ value.text }} {{ value.unit }})</span>{% endfor %}
      <p class="muted">
        {% if result.source == "clinic" %}Entered by the clinic
        {% elif result.verifiedByName %}Patient-entered, verified by {{ result.verifiedByName }}
        {% else %}Patient-entered, not verified{% endif %}
      </p>
    {% endcall %}
  {% endfor %}
</table></div>
{% else %}
<div class="card"><table>{{ render_empty_row() }}</table></div>
{% endfor %}

<h2>Treatment cycles</h2>
<div class="card"><table>
  {% for cycle in data.cycles %}
    {% call render_row(format_date(cycle.startDate) ~ (" to " ~ format_date(cycle.endDate) if cycle.endDate else "")) %}
      <strong>{{ format_label(cycle.type) }}</strong>
      <p class="muted">{{ format_label(cycle.status) }}</p>
      <span class="preformatted">{{ cycle.notes }}</span>
    {% endcall %}
  {% else %}{{ render_empty_row() }}{% endfor %}
</table></div>

<h2>Earlier treatments, as reported by the patient</h2>
<div class="card"><table>
  {% for treatment in intake.prior_treatments %}
    {% call render_row(treatment.year ~ ", " ~ format_country(treatment.clinic_country)) %}
      <strong>{{ format_label(treatment.type) }}</strong>
      <div class="preformatted">{{ treatment.outcome }}</div>
    {% endcall %}
  {% else %}{{ render_empty_row() }}{% endfor %}
</table></div>

<h2>Medical questionnaire</h2>
<p class="muted">{% if intake.status == "submitted" %}Submitted by the patient on {{ format_instant(intake.submitted_at) }}.{% else %}A draft that the patient has not submitted.{% endif %}</p>
{% for title, answers in answers_by_section if answers %}
<h3>{{ title }}</h3>
<div class="card"><table>
  {% for label, answer in answers %}
    {% call render_row(label) %}<span class="preformatted">{{ answer }}</span>{% endcall %}
  {% endfor %}
</table></div>
{% endfor %}

<h2>Documents</h2>
<div class="card"><table>
  {% for document in data.documents | reverse %}
    {% call render_row("Added " ~ format_instant(document.createdAt)) %}
      {% if document.path %}
        <a href="{{ document.path | urlencode }}">{{ document.title }}</a>
        <p class="muted">{{ format_label(document.category) }}</p>
      {% else %}
        {{ document.title }}
        <p class="muted">This file could not be included. Please ask the clinic for a copy.</p>
      {% endif %}
    {% endcall %}
  {% else %}{{ render_empty_row() }}{% endfor %}
</table></div>

<h2>Appointments</h2>
<div class="card"><table>
  {% for appointment in data.appointments | reverse %}
    {% call render_row(format_instant(appointment.start)) %}
      {{ format_label(appointment.mode) }} with {{ (data.staff | selectattr("id", "eq", appointment.doctorId) | first).fullName }}
      <p class="muted">{{ format_label(appointment.status) }}</p>
    {% endcall %}
  {% else %}{{ render_empty_row() }}{% endfor %}
</table></div>

<p class="muted">Messages, updates, invoices and the access history are in the “data” folder, as JSON files.</p>
{% endblock %}
