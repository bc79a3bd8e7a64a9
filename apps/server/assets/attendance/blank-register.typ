// A register to mark by hand, ten sessions to an A4 sheet. Every value arrives as a JSON string and
// is only ever set as text, never evaluated.
#let data = json("/data.json")
#let (per-sheet, spare-rows) = (10, 4)

#set document(title: data.documentTitle, date: auto)
#set text(font: data.fonts, fallback: false, size: 7.5pt, lang: "en", hyphenate: false)
#set par(leading: 0.55em, spacing: 3mm)

#let trilingual(words, between) = {
  ("si", "ta", "en").map(lang => text(lang: lang, words.at(lang))).join(between)
}
#let key = grid(
  columns: (1fr, 1fr), row-gutter: 2mm,
  ..data.key.map(mark => box(width: 4mm, strong(mark.sign)) + trilingual(mark.name, " / ")),
)
#set page(
  paper: "a4", margin: (x: 12mm, top: 24mm, bottom: 20mm), footer: key,
  header: text(size: 12pt, weight: "bold", data.title.map(pieces => pieces.join(box())).join()),
)

// Columns past the last session stay undated, for an extra class.
#let heading-cell(index) = if index < data.sessions.len() {
  let (day, time) = data.sessions.at(index)
  let (year, month, date) = day.split("-")
  [#text(size: 9pt, weight: "bold", date + "/" + month) \ #year \ #time]
}
#let row(student, indexes) = (
  table.cell(align: left + horizon, grid(
    columns: (8mm, auto), align: horizon,
    image("/" + student.avatar + ".svg", width: 6mm, alt: student.alt),
    text(size: 10pt, weight: "bold", student.code),
  )),
  ..indexes.map(index => if not student.expected.at(index, default: true) {
    table.cell(fill: luma(225))[]
  }),
)

#for first in range(0, calc.max(data.sessions.len(), 1), step: per-sheet) {
  let indexes = range(first, first + per-sheet)
  pagebreak(weak: true)
  table(
    columns: (40mm,) + (1fr,) * per-sheet, rows: (14mm, 8mm), inset: (x: 1.5mm, y: 0mm),
    align: center + horizon, stroke: 0.2mm + luma(90),
    table.header(table.cell(align: left + horizon, trilingual(data.caption, linebreak())), ..indexes.map(heading-cell)),
    ..data.students.map(student => row(student, indexes)).flatten(),
    ..([],) * ((per-sheet + 1) * spare-rows),
  )
}
