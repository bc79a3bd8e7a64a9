// Ten cards of a bank card's size on each A4 page. Every value arrives as a JSON string and is
// only ever set as text, never evaluated.
#let data = json("/data.json")
#let (teal, ink, muted) = data.colours.map(rgb)
#let (width, height) = (85.6mm, 54mm)

#set document(title: data.documentTitle, date: auto)
#set text(font: data.fonts, fallback: false, fill: ink, lang: "en", hyphenate: false)
#set par(leading: 0.6em, spacing: 0pt)
#set page(paper: "a4", margin: (x: 19.4mm, y: 13.4mm))

// Text from `breakable`, made smaller until it fits.
#let fitted(words, size, width, height) = context {
  let body = words.map(pieces => pieces.join(box())).join()
  let size = size
  while size > 2pt and measure(text(size: size, body), width: width).height > height {
    size *= 0.9
  }
  text(size: size, body)
}
#let band = block(width: 100%, height: 13mm, fill: teal, inset: (x: 4mm), clip: true, grid(
  columns: (11mm, 66mm), rows: 13mm, align: horizon,
  pdf.artifact(image("/logo.svg", width: 9.5mm)),
  text(fill: white, weight: "bold", fitted(data.hub, 10pt, 66mm, 9mm)),
))
#let caption = text(size: 7pt, fill: muted, {
  ("si", "ta", "en").map(lang => text(lang: lang, data.caption.at(lang))).join(linebreak())
})
#let address = if data.address != none {
  block(inset: (x: 4mm), text(fill: teal, weight: "bold", fitted(data.address, 9pt, 77mm, 4mm)))
}

#let card(student) = block(width: width, height: height, {
  band
  block(inset: (left: 4mm), grid(
    columns: (47mm, 33mm), rows: if address == none { 41mm } else { 34.5mm }, align: horizon,
    {
      grid(
        columns: (20mm, 27mm), align: horizon,
        box(radius: 50%, clip: true, image("/" + student.avatar + ".svg", width: 18mm, alt: student.alt)),
        caption,
      )
      block(above: 3mm, box(width: 50mm, text(size: 20pt, weight: "bold", student.code)))
    },
    image(bytes(student.qr), width: 33mm, alt: "QR code for " + student.code),
  ))
  address
})

#grid(
  columns: (width, width),
  stroke: (paint: luma(150), thickness: 0.2mm, dash: "dashed"),
  ..data.students.map(student => grid.cell(breakable: false, card(student))),
)
