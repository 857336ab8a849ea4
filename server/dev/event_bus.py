class InProcessEventBus: ...  # SCAFFOLD
