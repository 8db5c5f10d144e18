<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Farnod</title>
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 32 32'%3E%3Ccircle cx='8' cy='24' r='7.5' fill='%232450D0'/%3E%3Cpath d='M16 0l8 15H8z' fill='%23EDB92E'/%3E%3Cpath d='M17 17h14v14H17z' fill='%23BC271B'/%3E%3C/svg%3E"
    />
  </head>
  <body></body>
</html>
