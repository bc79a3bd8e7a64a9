// Each part is placed at a fixed spot, so that no input can spill onto a second page.
#import "parts.typ": *

#let row(y, height, body) = spot(30mm, y, 237mm, height, center + horizon, body)
#let caption(phrases, between: dot) = para(size: 7.5pt, fill: muted, three(phrases, between))

#let dated(y, label, value) = {
  set text(size: 8.5pt)
  spot(26mm, y, 31mm, 14mm, left, para(fill: muted, three(label, linebreak())))
  spot(57mm, y, 75mm, 14mm, left, para(three(value, linebreak())))
}

#let achievement(course) = {
  row(95.5mm, 6mm, para(size: 10.5pt, fill: muted, three(words.completed, dot)))
  let height = if course.summary == none { 28mm } else { 17mm }
  row(102.5mm, height, {
    set text(weight: "bold", fill: teal)
    fitted(course.title, 237mm, height * 0.75, 32pt, balance: true)
  })
  if course.summary != none {
    row(119.5mm, 11mm, fitted(course.summary, 237mm, 9.5mm, 10.5pt, balance: true))
  }
  if course.hours != none {
    let hours = text(size: 10pt, weight: "bold", fill: ink, course.hours)
    row(131mm, 5mm, para(size: 8pt, fill: muted, [#three(words.hoursTaught, dot): #hours]))
  }
}

#let issuer(course) = {
  place(top + left, dx: 26mm, dy: 139mm, line(length: 245mm, stroke: 0.25mm + amber))
  spot(26mm, 143mm, 110mm, 4mm, left, caption(words.hub))
  spot(26mm, 146.5mm, 130mm, 10mm, left + horizon, {
    set text(weight: "bold")
    fitted(course.hub, 130mm, 8mm, 13pt)
  })
  dated(159.5mm, words.courseDates, course.dates)
  dated(176mm, words.issuedOn, course.issuedOn)
  if course.isSpecimen {
    row(18mm, 5mm, para(size: 8.5pt, weight: "bold", fill: warning, three(words.specimen, dot)))
  }
}

#let signing = {
  place(top + left, dx: 116mm, dy: 182mm, line(length: 60mm, stroke: 0.25mm + muted))
  spot(116mm, 185mm, 60mm, 4mm, center, caption(words.signature))
  let ring = (paint: pale, thickness: 0.3mm, dash: "dashed")
  place(top + left, dx: 181mm, dy: 151mm, circle(radius: 18mm, stroke: ring))
  spot(181mm, 151mm, 36mm, 36mm, center + horizon, caption(words.stamp, between: linebreak()))
  spot(216mm, 142mm, 55mm, 11mm, right, caption(words.scan, between: linebreak()))
}

// A layer that is the same on every page is laid out once.
#let layer(body) = spot(0mm, 0mm, 297mm, 210mm, left, body)

#let certificate(child) = page(background: image("/artwork.svg", width: 100%), {
  row(23mm, 13mm, heading(three(words.certificate, dot)))
  spot(135mm, 45.5mm, 27mm, 27mm, center, avatar(child, 27mm))
  row(81.5mm, 4mm, caption(words.studentId))
  row(86mm, 8mm, para(size: 21pt, weight: "bold", child.publicCode))
  layer(achievement(child.shared) + issuer(child.shared) + signing)

  let qr = image(bytes(child.qr), width: 29mm, alt: "QR code for " + child.url)
  spot(243.5mm, 152mm, 29mm, 29mm, center, qr)
  spot(211mm, 182mm, 60mm, 4mm, right, para(size: 11.5pt, weight: "bold", fill: deep, child.code))
  spot(211mm, 186.5mm, 60mm, 5mm, right, {
    set text(fill: teal)
    fitted(child.address, 60mm, 5mm, 8.5pt, target: child.url)
  })
})
