// Every value arrives as a JSON string and is only ever set as text, never evaluated.
// Each part is placed at a fixed spot, so that no input can spill onto a second page.
#let data = json(bytes(sys.inputs.data))
#let (teal, deep, amber, ink, muted) = data.colours.map(rgb)
#let words = data.words

#set document(title: data.documentTitle, author: data.author, date: auto)
#set text(font: data.fonts, fallback: false, fill: ink, size: 10pt, lang: "en", hyphenate: false)
#set par(leading: 0.75em, spacing: 0pt)
#set page(paper: "a4", flipped: true, margin: 0pt, background: image("/artwork.svg", width: 100%))
#show heading: set text(weight: "bold", fill: deep, size: 29pt)

// Sinhala, Tamil and English, at one size and in the order of Sri Lanka's public documents.
#let three(phrases, between) = {
  ("si", "ta", "en").map(lang => text(lang: lang, phrases.at(lang))).join(between)
}
#let dot = pdf.artifact(text(fill: amber)[ #h(0.3em)·#h(0.3em) ])
// Text alone in a block is tagged as a paragraph only if it is made one.
#let para(body, ..style) = text(..style, par(body))
#let caption(phrases) = para(size: 7.5pt, fill: muted, three(phrases, dot))

#let spot(x, y, width, height, alignment, body) = place(
  dx: x, dy: y, block(width: width, height: height, align(alignment, body)),
)
#let row(y, height, body) = spot(30mm, y, 237mm, height, center + horizon, body)

// Sets words at the largest size that fits. A word is a list of pieces, which a line may part.
#let fitted(phrase, width, height, largest, balance: false, target: none) = context {
  let body = phrase.map(pieces => pieces.join(box())).join()
  let height-at(size, width) = measure(text(size: size, body), width: width).height
  let widest = measure(text(size: largest, phrase.flatten().join(linebreak()))).width
  let size = largest * calc.min(1, width / calc.max(widest, 1pt))
  while size > 2pt and height-at(size, width) > height { size *= 0.92 }

  // The narrowest column that takes no more lines leaves no word alone on the last one.
  let column = width
  let needed = height-at(size, width)
  while balance and column * 0.9 > calc.max(widest * (size / largest), width / 2) {
    if height-at(size, column * 0.9) > needed { break }
    column *= 0.9
  }
  block(width: column, para(size: size, if target == none { body } else { link(target, body) }))
}

#row(24mm, 16mm, heading(three(words.certificate, dot)))

#spot(135mm, 52.5mm, 27mm, 27mm, center, box(
  radius: 50%, clip: true, image(bytes(data.avatar), width: 27mm, alt: data.avatarName),
))

#row(90mm, 4mm, caption(words.studentId))
#row(95mm, 8mm, para(size: 21pt, weight: "bold", data.publicCode))
#row(107mm, 6mm, para(size: 10.5pt, fill: muted, three(words.completed, dot)))

#row(115mm, 29mm, {
  set text(weight: "bold", fill: teal)
  fitted(data.title, 237mm, 20mm, 32pt, balance: true)
})

#place(dx: 30mm, dy: 148mm, line(length: 237mm, stroke: 0.25mm + amber))

#spot(30mm, 153mm, 135mm, 4mm, left, caption(words.hub))
#spot(30mm, 157mm, 135mm, 10mm, left + horizon, {
  set text(weight: "bold")
  fitted(data.hub, 135mm, 8.5mm, 13pt)
})

#let dates(x, width, label, value) = spot(x, 170mm, width, 18mm, left, {
  block(below: 2.8mm, caption(label))
  para(size: 8.5pt, three(value, linebreak()))
})
#dates(30mm, 78mm, words.courseDates, data.courseDates)
#dates(109mm, 66mm, words.issuedOn, data.issuedOn)

#spot(237mm, 152mm, 32mm, 32mm, center, image(bytes(data.qr), width: 32mm, alt: data.qrName))
#spot(172mm, 155mm, 63mm, 14mm, right, para(size: 7.5pt, fill: muted, three(words.scan, linebreak())))
#spot(172mm, 170mm, 63mm, 5mm, right, para(size: 13pt, weight: "bold", fill: deep, data.code))
#spot(172mm, 176mm, 63mm, 8mm, right, {
  set text(fill: teal)
  fitted(data.address, 63mm, 7mm, 8.5pt, target: data.url)
})

#if data.isSpecimen {
  row(18.5mm, 6mm, para(size: 9pt, weight: "bold", fill: rgb(data.warning), three(words.specimen, dot)))
}
