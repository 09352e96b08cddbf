<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Subject}}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f6f7f9; color: #0e1734; font: 16px/1.5 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; background: #ffffff; border-radius: 16px; overflow: hidden">
      <tr>
        <td style="padding: 20px 28px; background: #0e1734; color: #c8f169; font-size: 20px; font-weight: 800">Chalkline</td>
      </tr>
      <tr>
        <td style="padding: 28px; overflow-wrap: anywhere">
          <h1 style="margin: 0 0 12px; font-size: 24px; line-height: 1.25">{{.Heading}}</h1>
          <p style="margin: 0 0 20px; white-space: pre-wrap">{{.Body}}</p>
          {{if .Code}}
          <p style="margin: 0 0 20px; padding: 16px; background: #f6f7f9; border-radius: 12px; font-size: 32px; font-weight: 700; letter-spacing: 8px; text-align: center">{{.Code}}</p>
          {{end}} {{if .Link}}
          <a href="{{.Link}}" style="display: block; margin: 0 0 20px; padding: 14px; background: #0e1734; border-radius: 12px; color: #ffffff; font-weight: 700; text-align: center; text-decoration: none">{{.Action}}</a>
          {{end}}
          <p style="margin: 0; color: #5b6472; font-size: 14px">{{.Footer}}</p>
        </td>
      </tr>
    </table>
  </body>
</html>
