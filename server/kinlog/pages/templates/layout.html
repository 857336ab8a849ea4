<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="referrer" content="no-referrer">
<title>{% block title %}{% endblock %} · Kinlog</title>
<style>
  :root {
    color-scheme: light dark;
    --gradient: linear-gradient(#C9D9BA, #B7CEDE);
    --section: #FDF8EB;
    --surface: #FFFFFF;
    --text: #1B2420;
    --text-secondary: #4E5F54;
    --heading: #2F4F3A;
    --primary: #256A99;
    --on-primary: #FFFFFF;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --gradient: linear-gradient(#1C261E, #18242E);
      --section: #242A28;
      --surface: #11181D;
      --text: #F1EDE3;
      --text-secondary: #B4C0B7;
      --heading: #C9D9BA;
      --primary: #8CC8F0;
      --on-primary: #0C2536;
    }
  }
  html { min-height: 100%; background: var(--gradient); }
  body { max-width: 34rem; margin: 0 auto; padding: 24px 16px; color: var(--text); font: 1rem/1.45 Figtree, system-ui, sans-serif; }
  header { margin-bottom: 16px; color: var(--heading); font-size: 2rem; font-weight: 700; }
  main { padding: 4px 20px 8px; border-radius: 20px; background: var(--section); box-shadow: 0 3px 6px rgb(0 0 0 / 15%); }
  h1, h2 { color: var(--heading); line-height: 1.25; }
  h1 { font-size: 1.375rem; }
  h2 { margin-top: 24px; font-size: 1.125rem; }
  ol, ul { padding-left: 24px; }
  li { margin-bottom: 8px; }
  dt { color: var(--text-secondary); font-size: 0.875rem; font-weight: 600; }
  dd { margin: 0 0 12px; }
  code { padding: 2px 4px; border-radius: 4px; background: var(--surface); font-size: 0.875rem; overflow-wrap: anywhere; }
  a { color: var(--primary); }
  a.button { display: block; margin: 12px 0; padding: 14px 16px; border-radius: 999px; background: var(--primary); color: var(--on-primary); font-weight: 600; text-align: center; text-decoration: none; }
  footer { margin-top: 24px; font-size: 0.875rem; text-align: center; }
</style>
</head>
<body>
<header>Kinlog</header>
<main>
{% block content %}{% endblock %}
</main>
<footer>Kinlog is not a law firm and gives no legal advice.</footer>
</body>
</html>
