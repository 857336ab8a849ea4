// Fails when Typst cannot embed the PDF that `data_name` names.

#image(sys.inputs.data_name)
