<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Subject}}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f3f4f6">
    <div
      style="
        max-width: 480px;
        margin: 0 auto;
        padding: 28px;
        border-radius: 12px;
        background: #ffffff;
        color: #111827;
        font-family: Helvetica, Arial, sans-serif;
        font-size: 16px;
        line-height: 1.5;
      "
    >
      <p style="margin: 0 0 16px; color: #2563eb; font-weight: bold">Parwell</p>
      <h1 style="margin: 0 0 16px; font-size: 22px; line-height: 1.3">{{.Subject}}</h1>
      {{range .Introduction}}
      <p style="margin: 0 0 16px">{{.}}</p>
      {{end}}
      <p
        style="
          margin: 24px 0;
          padding: 16px 8px;
          border-radius: 8px;
          background: #eff6ff;
          font-family: Menlo, Consolas, monospace;
          font-size: 24px;
          font-weight: bold;
          text-align: center;
        "
      >
        {{.Code}}
      </p>
      <p style="margin: 0; color: #4b5563; font-size: 14px">{{.Footnote}}</p>
    </div>
  </body>
</html>
