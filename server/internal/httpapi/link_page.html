<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{.Heading}}</title>
    <style>
      body { display: grid; place-items: center; min-height: 100vh; margin: 0; background: #0e1734; color: #ffffff; font: 17px/1.5 system-ui, sans-serif; }
      main { max-width: 340px; padding: 24px; text-align: center; }
      h1 { margin: 28px 0 8px; font-size: 28px; line-height: 1.2; }
      p { margin: 0; color: #a5b0c5; }
      a { display: block; margin: 28px 0 16px; padding: 14px; border-radius: 14px; background: #c8f169; color: #0e1734; font-weight: 700; text-decoration: none; }
      small { color: #a5b0c5; }
    </style>
  </head>
  <body>
    <main>
      <svg width="200" height="130" viewBox="0 0 200 130" fill="none" stroke="#3a4a7a" stroke-width="2" aria-hidden="true">
        <rect x="1" y="1" width="198" height="128" rx="10" />
        <path d="M100 1v128M1 35h30v60H1M199 35h-30v60h30" />
        <circle cx="100" cy="65" r="22" />
        <path d="M62 94c30 4 66-14 84-50m-13 4 13-4 3 13" stroke="#c8f169" stroke-width="4" stroke-linecap="round" stroke-linejoin="round" />
        <circle cx="52" cy="93" r="9" fill="#ffffff" stroke="none" />
      </svg>
      <h1>{{.Heading}}</h1>
      <p>{{.Hint}}</p>
      <a href="chalkline://{{.Host}}/{{.Subject}}">Open Chalkline</a>
      <small>This link works on a phone or tablet that has the Chalkline app.</small>
    </main>
  </body>
</html>
