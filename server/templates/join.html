<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="#0f766e" />
    <meta property="og:title" content="Virada" />
    <meta
      property="og:description"
      content="{% for locale in locales %}{{ locale.get_text("title") }}. {% endfor %}"
    />
    <title>Virada</title>
    <style>
      {% include "join.css" %}
    </style>
  </head>
  <body>
    <nav>
      {% for locale in locales %}
      <button type="button" lang="{{ locale.tag }}">{{ locale.get_text("language_name") }}</button>
      {% endfor %}
    </nav>
    {% for locale in locales %}
    <main lang="{{ locale.tag }}">
      <header>
        <div class="logo">
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <path d="M3 9l9-7 9 7v11a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2zM9 22V12h6v10" />
          </svg>
        </div>
        <h1>{{ locale.get_text("title") }}</h1>
        <p>{{ locale.get_text("subtitle") }}</p>
      </header>
      <section class="valid-link">
        <a class="button primary open-app" href="virada://join">
          {{ locale.get_text("open_app") }}
        </a>
        <h2>{{ locale.get_text("install_heading") }}</h2>
        <ol>
          <li>
            <p>{{ locale.get_text("install_step") }}</p>
            <div class="actions">
              {% if let Some(url) = app_store_url %}
              <a class="button" href="{{ url }}">App Store</a>
              {% endif %}
              {% if let Some(url) = play_store_url %}
              <a class="button" href="{{ url }}">Google Play</a>
              {% endif %}
            </div>
          </li>
          <li>
            <p>{{ locale.get_text("reopen_step") }}</p>
            <div class="actions">
              <button type="button" class="button copy-link">
                {{ locale.get_text("copy_link") }}
              </button>
            </div>
            <div role="status">
              <p class="copy-success" hidden>{{ locale.get_text("copied") }}</p>
              <p class="copy-failure" hidden>{{ locale.get_text("copy_failed") }} <code></code></p>
            </div>
          </li>
        </ol>
        <footer>{{ locale.get_text("privacy") }}</footer>
      </section>
      <section class="invalid-link" hidden>
        <div class="banner" role="alert">
          <strong>{{ locale.get_text("incomplete_title") }}</strong>
          <p>{{ locale.get_text("incomplete_body") }}</p>
        </div>
      </section>
    </main>
    {% endfor %}
    <script>
      {% include "join.js" %}
    </script>
  </body>
</html>
