from fastapi import FastAPI


def add_middleware(app: FastAPI) -> None: ...  # SCAFFOLD
