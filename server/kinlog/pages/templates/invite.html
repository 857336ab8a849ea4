{% extends "layout.html" %}
{% block title %}Your invite{% endblock %}
{% block content %}
<h1>You've been invited to a conversation</h1>
<p>Kinlog is a phone app in which co-parents message and call each other, with one dated record that both can rely on.</p>

<h2>How to join</h2>
<ol>
  <li>Install Kinlog on your phone.</li>
  <li>Sign in with the email address named in your invite.</li>
  <li>Open <strong>Messages</strong>, choose <strong>Enter an invite code</strong> and type your code.</li>
</ol>
{% if ios_install_url %}
<a class="button" href="{{ ios_install_url }}">Get Kinlog for iPhone</a>
{% endif %}
{% if android_install_url %}
<a class="button" href="{{ android_install_url }}">Get Kinlog for Android</a>
{% endif %}
{% if not ios_install_url and not android_install_url %}
<p>Ask the person who invited you where to get the app.</p>
{% endif %}

<h2>Before you accept</h2>
<ul>
  <li>Messages are permanent. Neither of you can edit or delete one, and you both keep a copy.</li>
  <li>Only the conversation is shared. Everything else in your account is private.</li>
  <li>A code works for 7 days. Nothing starts until you accept it in the app.</li>
</ul>
{% endblock %}
