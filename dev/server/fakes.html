<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Parwell development services</title>
    <style>
      body {
        max-width: 720px;
        margin: 32px auto;
        padding: 0 16px;
        color: #111827;
        font: 16px/1.5 system-ui;
      }
      details {
        padding: 12px 0;
        border-top: 1px solid #e5e7eb;
      }
      summary {
        cursor: pointer;
      }
      pre {
        font-size: 13px;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
      iframe {
        width: 100%;
        height: 540px;
        margin-top: 12px;
        border: 0;
      }
    </style>
  </head>
  <body>
    <h1>Development services</h1>
    <h2>Accounting</h2>
    <p>Sign in as the owner and enter an address below in Settings, under Accounting.</p>
    {{range .AccountingEndpoints}}
    <form method="post" action="{{.Path}}/status">
      <p>
        <code>{{.URL}}</code> responds with <strong>{{.StatusCode}}</strong>
        {{if eq .StatusCode 200}}
        <button name="statusCode" value="500">Respond with 500</button>
        {{else}}
        <button name="statusCode" value="200">Respond with 200</button>
        {{end}}
      </p>
    </form>
    <details>
      <summary>Requests received: {{len .Requests}}</summary>
      {{range .Requests}}
      <pre><strong>{{.StatusCode}}</strong> {{.Body}}</pre>
      {{end}}
    </details>
    {{end}}
    <h2>Mail</h2>
    <p>Newest first. Nothing leaves this computer. <a href="">Refresh</a></p>
    {{range .Mails}}
    <details>
      <summary><strong>{{.Subject}}</strong> to {{.To}} <code>{{.Code}}</code></summary>
      {{range .AttachmentNames}}
      <p>Attachment: <code>{{.}}</code></p>
      {{end}}
      <iframe sandbox loading="lazy" title="{{.Subject}}" srcdoc="{{.HTML}}"></iframe>
    </details>
    {{else}}
    <p>No mail yet. Invite someone or reset a password in the app.</p>
    {{end}}
  </body>
</html>
