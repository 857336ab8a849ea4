// Lays out text that a user wrote. Typst neither detects paragraph direction nor breaks long words.

#let long-word-pattern = regex("[^ \n\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}]{24,}")
#let right-to-left-pattern = regex("[\p{Arabic}\p{Hebrew}]")
#let right-to-left-start-pattern = regex("^\P{L}*[\p{Arabic}\p{Hebrew}]")
#let clusters-per-segment = 6

// An empty box is a break opportunity that adds no character to the extracted text.
#let break-long-words(value) = {
  let offset = 0
  for match in value.matches(long-word-pattern) {
    value.slice(offset, match.start)
    match.text.clusters().chunks(clusters-per-segment).map(array.join).join(box())
    offset = match.end
  }
  value.slice(offset)
}

// The box isolates a right-to-left value from the text around it.
#let format-inline(value) = {
  let body = break-long-words(value.replace("\n", " "))
  if value.contains(right-to-left-start-pattern) { box(text(dir: rtl, body)) } else { body }
}

#let format-paragraphs(value) = {
  if not value.contains(right-to-left-pattern) {
    return par(break-long-words(value))
  }
  for line in value.split("\n") {
    set text(dir: if line.contains(right-to-left-start-pattern) { rtl } else { ltr })
    block(width: 100%, par(if line == "" { sym.space.nobreak } else { break-long-words(line) }))
  }
}
