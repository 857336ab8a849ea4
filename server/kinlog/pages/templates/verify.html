{% extends "layout.html" %}
{% block title %}Verify a PDF{% endblock %}
{% block content %}
{% if sha256 %}
<h1>Kinlog made a PDF with this code</h1>
<dl>
  <dt>Generated</dt>
  <dd>{{ generated_at.day }} {{ generated_at.strftime("%B %Y at %H:%M %Z") }}</dd>
  <dt>SHA-256 of the file</dt>
  <dd><code>{{ sha256 }}</code></dd>
</dl>
<h2>Check your copy</h2>
<p>The code alone does not show that your copy is unchanged. It is unchanged only if its SHA-256 is the one above.</p>
<dl>
  <dt>On a Mac or Linux</dt>
  <dd><code>shasum -a 256 report.pdf</code></dd>
  <dt>On Windows</dt>
  <dd><code>certutil -hashfile report.pdf SHA256</code></dd>
</dl>
<p>Kinlog does not check whether what a PDF says is true.</p>
{% else %}
<h1>We don't recognise this code</h1>
<p>Check it against the address at the foot of the PDF. A code also stops working when the account that made it is deleted.</p>
{% endif %}
{% endblock %}
