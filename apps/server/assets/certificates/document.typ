// Every value arrives as a JSON string and is only ever set as text, never evaluated.
#import "certificate.typ": certificate
#import "hand-out.typ": hand-out
#import "parts.typ": deep, ink

#let data = json("/data.json")

// In a scope of its own: as a style of the pages, each new title would void their cached layouts.
#[#set document(title: data.documentTitle, author: data.authors, date: auto)]
#set text(font: data.fonts, fallback: false, fill: ink, size: 10pt, lang: "en", hyphenate: false)
#set par(leading: 0.75em, spacing: 0pt)
#set page(paper: "a4", flipped: true, margin: 0pt)
#show heading: set text(weight: "bold", fill: deep, size: 26pt)

#for child in data.pages { certificate(child) }
#if data.listTitle != none { hand-out(data.listTitle, data.pages) }
