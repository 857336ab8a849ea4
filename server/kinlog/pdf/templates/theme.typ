// Colours, fonts and page geometry. Every colour stays distinct on a monochrome printer or is paired with a label.

#let text-colour = rgb("#1B2420")
#let secondary-colour = rgb("#4E5F54")
#let heading-colour = rgb("#2F4F3A")
#let link-colour = rgb("#256A99")
#let warning-colour = rgb("#96590A")
#let panel-fill = rgb("#F6F4EE")
#let hairline = 0.4pt + rgb("#C3CAC4")
#let severity-fills = ("#47704A", "#6F6A1C", "#96590A", "#B0401A", "#8E1B2C").map(rgb)
#let sender-fills = ("#256A99", "#8A6A14", "#6A4C93", "#47704A").map(rgb)

#let fallback-fonts = (
  "Noto Sans Arabic",
  "Noto Sans Hebrew",
  "Noto Sans Devanagari",
  "Noto Color Emoji",
  "Noto Sans CJK SC",
)
#let sans-fonts = ("Noto Sans", ..fallback-fonts)
#let serif-fonts = ("Noto Serif", ..sans-fonts)
#let monospace-font = "Noto Sans Mono"

#let footer-size = 7.5pt
#let page-geometry = (margin: (x: 22mm, top: 25mm, bottom: 28mm), header-ascent: 8mm, footer-descent: 8mm)

#let format-detail(body) = text(size: 8pt, fill: secondary-colour, body)

#let format-warning(body) = text(size: 8pt, fill: warning-colour, body)

#let format-hash(sha256) = text(font: monospace-font, size: 7pt, fill: secondary-colour, "SHA-256 " + sha256)

// `source` is `image` with every argument except its size.
#let fit-image(source, max-width, max-height) = {
  let size = measure(source())
  let scale = calc.min(max-width / size.width, max-height / size.height)
  source(width: size.width * scale, height: size.height * scale)
}

#let place-page-number() = place(top + right, dy: 7pt, context text(
  font: sans-fonts,
  size: footer-size,
  weight: "bold",
  fill: text-colour,
  [Page #here().page() of #counter(page).final().first()],
))
