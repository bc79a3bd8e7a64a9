<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0D7377" />
    <title>Makerspace Learning Companion</title>
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      /* fonts */
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #f9fafb;
      }
      #root {
        display: flex;
      }
      textarea {
        field-sizing: content;
      }
      #launch {
        flex: 1;
        overflow: auto;
        padding: 24px;
        color: #111827;
        font-family: app-sinhala, app-tamil, sans-serif;
        line-height: 1.6;
      }
      /* True from Chrome 85, Safari 15 and Firefox 89. An older browser keeps the message. */
      @supports (content-visibility: auto) or (aspect-ratio: 1) {
        #root:empty,
        #launch {
          background: url(/icons/favicon.png) center no-repeat;
        }
        #launch p {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root">
      <div id="launch">
        <p>
          This browser is too old for Makerspace. Update it, or open this address on a newer phone.
          It needs Chrome 85 or iOS 15, or later.
        </p>
        <p lang="si">
          මෙම බ්‍රවුසරය Makerspace සඳහා පැරණි වැඩියි. එය යාවත්කාලීන කරන්න, නැත්නම් අලුත් දුරකථනයකින් මෙම ලිපිනය විවෘත
          කරන්න. Chrome 85, iOS 15 හෝ ඊට අලුත් එකක් ඕනෑ.
        </p>
        <p lang="ta">
          இந்த உலாவி Makerspace இற்கு மிகவும் பழையது. அதைப் புதுப்பியுங்கள், அல்லது புதிய தொலைபேசியில் இந்த
          முகவரியைத் திறவுங்கள். Chrome 85, iOS 15 அல்லது அதற்குப் பிந்தியது தேவை.
        </p>
      </div>
    </div>
  </body>
</html>
