{#- Mail clients need table layout and inline styles. -#}
<!doctype html>
<html lang="{{ language.as_tag() }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light">
  <title>{{ subject }}</title>
</head>
<body style="margin:0;padding:24px 16px;background:#f1f5f9;">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:520px;table-layout:fixed;overflow-wrap:break-word;
      font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;">
    <tr>
      <td style="padding:24px;background:#1e293b;border-radius:16px 16px 0 0;">
        <p style="margin:0 0 4px;color:#5eead4;font-size:14px;line-height:20px;font-weight:600;">
          Virada
        </p>
        <h1 style="margin:0;color:#ffffff;font-size:24px;line-height:30px;font-weight:700;">
          {{ heading }}
        </h1>
      </td>
    </tr>
    <tr>
      <td style="padding:24px 24px 8px;background:#ffffff;border:1px solid #e2e8f0;border-top:0;
        border-radius:0 0 16px 16px;">
        {%- for paragraph in paragraphs %}
        <p style="margin:0 0 16px;color:#0f172a;font-size:16px;line-height:24px;">
          {% for line in paragraph.lines() %}{% if !loop.first %}<br>{% endif %}{{ line }}{% endfor %}
        </p>
        {%- endfor %}
        {%- if let Some(code) = code %}
        <p style="margin:0 0 16px;padding:16px;background:#f0fdfa;border:1px solid #99f6e4;
          border-radius:12px;color:#115e59;font-size:36px;line-height:44px;font-weight:700;
          letter-spacing:8px;text-align:center;">{{ code }}</p>
        {%- endif %}
      </td>
    </tr>
    <tr>
      <td style="padding:16px 24px;color:#475569;font-size:12px;line-height:18px;">
        {{ footer }}
      </td>
    </tr>
  </table>
</body>
</html>
