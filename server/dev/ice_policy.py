class DirectConnectionPolicy: ...  # SCAFFOLD
