def search_items(client, text="", **parameters):
    response = client.get("/items", params={"q": text, **parameters})
    assert response.status_code == 200, response.text
    return response.json()


def search_names(client, text="", **parameters):
    return [item["name"] for item in search_items(client, text, **parameters)["items"]]


def search_all_pages(client, text, **parameters):
    pages = [search_items(client, text, **parameters)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(search_items(client, text, cursor=cursor, **parameters))
    return pages
