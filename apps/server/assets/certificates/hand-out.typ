#import "parts.typ": *

#let (columns, rows) = (4, 10)

#let entry(number, child) = {
  spot(0mm, 0mm, 7mm, 15mm, right + horizon, para(size: 9pt, fill: muted, str(number)))
  spot(9mm, 2mm, 11mm, 11mm, left, avatar(child, 11mm))
  spot(22.5mm, 0mm, 31mm, 15mm, left + horizon, para(size: 12pt, weight: "bold", child.publicCode))
  place(dx: 54mm, dy: 5mm, square(size: 5mm, radius: 1mm, stroke: 0.3mm + muted))
  place(dy: 15mm, line(length: 60mm, stroke: 0.2mm + pale))
}

// A child's number is their certificate's page, and the box is ticked when it is handed over.
#let hand-out(title, children) = for sheet in children.enumerate(start: 1).chunks(columns * rows) {
  page({
    show heading: set text(size: 16pt)
    spot(18mm, 16mm, 261mm, 8mm, left + horizon, heading(three(words.handOut, dot)))
    spot(18mm, 26mm, 220mm, 10mm, left + horizon, {
      set text(weight: "bold", fill: teal)
      fitted(title, 220mm, 9mm, 13pt)
    })
    let range = [#sheet.first().first()–#sheet.last().first() / #children.len()]
    spot(240mm, 26mm, 39mm, 10mm, right + horizon, para(fill: muted, range))
    place(top + left, dx: 18mm, dy: 39mm, line(length: 261mm, stroke: 0.4mm + amber))
    for (index, (number, child)) in sheet.enumerate() {
      let (x, y) = (calc.quo(index, rows) * 67mm, calc.rem(index, rows) * 15mm)
      spot(18mm + x, 41mm + y, 60mm, 15mm, left, entry(number, child))
    }
  })
}
