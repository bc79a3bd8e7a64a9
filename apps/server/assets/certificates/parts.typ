#let look = json("/look.json")
#let (teal, deep, pale, amber, ink, muted, warning) = look.colours.map(rgb)
#let words = look.words

// Sinhala, Tamil and English, at one size and in the order of Sri Lanka's public documents.
#let three(phrases, between) = {
  ("si", "ta", "en").map(lang => text(lang: lang, phrases.at(lang))).join(between)
}
#let dot = pdf.artifact(text(fill: amber)[ #h(0.3em)·#h(0.3em) ])
// Text alone in a block is tagged as a paragraph only if it is made one.
#let para(body, ..style) = text(..style, par(body))

#let spot(x, y, width, height, alignment, body) = place(
  top + left, dx: x, dy: y, block(width: width, height: height, align(alignment, body)),
)

#let avatar(child, size) = box(
  radius: 50%, clip: true, image(child.avatar, width: size, alt: child.avatarName),
)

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
