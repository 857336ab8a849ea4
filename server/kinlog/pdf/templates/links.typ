// References to headings. In a document of several parts, the heading can be in another part.

#let (is_single_part, page_numbers_by_anchor) = json(sys.inputs.data_name)

// merging.py replaces the URI with the anchor's page.
#let link-to-anchor(anchor, body) = link(if is_single_part { label(anchor) } else { "anchor:" + anchor }, body)

#let format-page-number(anchor) = if is_single_part {
  context locate(label(anchor)).page()
} else {
  str(page_numbers_by_anchor.at(anchor, default: 0))
}
