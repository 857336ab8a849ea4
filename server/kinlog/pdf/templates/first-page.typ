// The first page of the PDF that `data_name` names. As a PNG, it has at most 1600 x 2000 pixels.

#import "theme.typ": fit-image

#set page(width: auto, height: auto, margin: 0pt)
#context fit-image(image.with(sys.inputs.data_name), 800pt, 1000pt)
